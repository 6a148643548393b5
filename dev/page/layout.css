* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: color-mix(in srgb, var(--page) 50%, black);
  color: var(--text);
  font:
    500 14px Montserrat-Medium,
    sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
  gap: 10px;
  height: 100dvh;
  padding: 8px 16px 12px;
}
h1,
h2 {
  margin: 0;
  font:
    700 14px Montserrat-Bold,
    sans-serif;
  white-space: nowrap;
}
h1 {
  padding-left: 38px;
  background: url('../../src/assets/images/logo.svg') left / 28px no-repeat;
  font-size: 18px;
  line-height: 34px;
}
h2 a {
  margin-right: 4px;
  color: var(--accent);
  text-decoration: none;
}
h2 a:hover {
  text-decoration: underline;
}
p {
  margin: 0;
  color: var(--mutedText);
}
.warning {
  color: var(--warning);
}
.page-header {
  display: flex;
  gap: 4px 16px;
  align-items: center;
  justify-content: space-between;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--line);
}
.page-header > p {
  flex: 1;
}
.mailbox {
  width: min(420px, 100vw - 32px);
  max-height: 70dvh;
  margin-top: 56px;
  padding: 16px;
  border: 1px solid var(--controlBorder);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
}
.mailbox article {
  display: grid;
  gap: 8px;
  white-space: pre-line;
}
.mailbox article + article {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--line);
}
.loading {
  margin: auto;
}
.stage {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) 400px;
  gap: 24px;
  min-height: 0;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}
.device-area {
  flex: 1;
  container-type: size;
}
.device {
  height: 100cqh;
  margin: auto;
  overflow: clip;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--page);
}
.phone .device {
  width: min(100cqw, max(54cqh, 290px));
  border: 7px solid black;
  border-radius: 32px;
  box-shadow: 0 0 0 2px var(--controlBorder);
}
iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}
@media (width < 1120px) {
  #root {
    height: auto;
  }
  .page-header {
    flex-wrap: wrap;
  }
  .page-header > p {
    flex-basis: 100%;
    order: 1;
  }
  .stage {
    grid-template-columns: minmax(0, 1fr);
  }
  .panel {
    height: clamp(600px, 100dvh - 24px, 860px);
  }
  .panel.phone {
    order: -1;
    justify-self: center;
    width: min(100%, 400px);
  }
}
