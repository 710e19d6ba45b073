.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 36px;
  background: #23201b;
  color: #f2eee5;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #050505;
  border-radius: 40px;
  background: #fbf8f2;
}
.desk aside {
  display: grid;
  gap: 8px;
  width: 300px;
  max-height: 100vh;
  overflow: auto;
  color-scheme: dark;
}
.desk h2 {
  margin: 12px 0 0;
  color: #f2ce8e;
  font-size: 15px;
}
.desk p {
  margin: 0;
  overflow-wrap: anywhere;
}
.desk label {
  display: grid;
  grid-template-columns: 72px minmax(0, 1fr);
  align-items: center;
  text-transform: capitalize;
}
.desk select,
.desk button {
  padding: 6px 8px;
  font: inherit;
}
.desk .sent {
  display: grid;
  padding: 8px 10px;
  border-radius: 10px;
  background: #353028;
}
.handed-off {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  padding: 12px;
  border-radius: 14px;
  background: #000;
  color: #fff;
  font: 12px/1.4 monospace;
  overflow-wrap: anywhere;
  pointer-events: none;
}
.scanner {
  display: grid;
  flex: 1;
  place-content: center;
  gap: 8px;
}
.scanner button {
  padding: 8px 14px;
}
