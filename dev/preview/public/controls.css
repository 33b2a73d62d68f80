/* The page around the phone. */

.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: #25211e;
  color: #f7f3ee;
  color-scheme: dark;
  font:
    14px system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 393px;
  height: 852px;
  border: 7px solid black;
  border-radius: 58px;
  outline: 1px solid #4a4541;
  background: #0d0c0b;
}
.workbench aside {
  display: grid;
  gap: 12px;
  width: 320px;
}
.workbench h1 {
  margin: 0;
  font-size: 20px;
}
.workbench p {
  margin: 0;
  color: #b8b0a8;
}
.workbench fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  min-width: 0;
  margin: 0;
  padding: 10px 12px 12px;
  border: 1px solid #4a4541;
  border-radius: 12px;
  accent-color: #ff5233;
}
.workbench legend {
  padding: 0 4px;
  font-weight: 600;
}
.workbench label {
  display: flex;
  gap: 4px;
  align-items: center;
  max-width: 100%;
  white-space: nowrap;
}
.workbench input {
  min-width: 0;
  outline: revert;
}
.workbench button {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: #383431;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
