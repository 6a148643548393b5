fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 24px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.control-row {
  display: flex;
  flex: 1 1 auto;
  padding: 0 4px;
  gap: 6px;
  align-items: center;
  min-width: 0;
}
.device-controls,
dialog .control-row {
  flex-wrap: wrap;
  justify-content: flex-end;
}
.phone .device-controls button,
.phone select {
  flex: 1 1 auto;
}
button,
select {
  height: 34px;
  padding: 0 10px;
  border: 1px solid var(--controlBorder);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font:
    600 12px Montserrat-SemiBold,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}
select {
  min-width: 0;
  padding: 0 4px;
  text-overflow: ellipsis;
}
.push-control {
  width: 64px;
}
button:hover:enabled,
select:hover:enabled {
  border-color: var(--accent);
}
button:disabled {
  border-color: var(--line);
  color: var(--mutedText);
  cursor: default;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
button.danger {
  border-color: var(--dangerFill);
  background: var(--dangerFill);
}
.switch::before {
  content: '';
  display: inline-block;
  width: 6px;
  height: 6px;
  margin-right: 6px;
  border: 1.5px solid;
  border-radius: 50%;
}
.switch[aria-pressed='true'] {
  border-color: var(--warning);
  background: var(--warning);
  color: var(--page);
}
.switch[aria-pressed='true']::before {
  background: currentcolor;
}
dialog {
  max-width: 360px;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--card);
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog p {
  margin: 8px 0 16px;
}
.test-logins {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 16px;
  margin: 0;
  padding: 8px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  font-size: 12px;
}
.test-logins dt {
  color: var(--mutedText);
}
.test-logins dd {
  margin: 0;
  user-select: all;
}

.phone .device-controls button {
  padding-inline: 6px;
}
