html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #1a1a2e;
}

#root {
  display: flex;
  flex-direction: column;
}
