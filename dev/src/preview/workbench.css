.workbench {
  --ink: light-dark(#101915, #eef3f0);
  --muted: light-dark(#4a5952, #a9b7b0);
  --line: light-dark(#aab5b0, #4b5852);
  --plate: light-dark(#ffffff, #1b2320);

  color-scheme: light dark;
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#d5dbd8, #262d2a);
  color: var(--ink);
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  outline: 10px solid #050807;
  border-radius: 24px;
  background: var(--plate);
}

.workbench aside {
  width: 340px;
  max-height: 100vh;
  overflow-y: auto;
}

.workbench h1 {
  margin: 0;
  font-size: 20px;
  line-height: 28px;
}

.workbench h2 {
  margin: 20px 0 4px;
  font-size: 15px;
}

.workbench table {
  width: 100%;
  border-spacing: 0;
}

.workbench code {
  user-select: all;
}

.workbench p {
  margin: 4px 0;
  color: var(--muted);
}

.workbench .switch,
.workbench .buttons {
  display: flex;
  align-items: center;
  gap: 2px;
  margin-top: 6px;
}

.workbench .buttons {
  margin-top: 20px;
}

.workbench .switch span {
  width: 96px;
}

.workbench label,
.workbench button {
  position: relative;
  flex: 1;
  padding: 5px 0;
  border: 1px solid var(--line);
  border-radius: 3px;
  background: var(--plate);
  color: inherit;
  font: inherit;
  text-align: center;
  cursor: pointer;
}

.workbench label:has(:checked) {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--plate);
}

.workbench input {
  appearance: none;
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  cursor: pointer;
}

@media (max-width: 820px) {
  .workbench iframe {
    width: 100%;
    height: 100%;
    outline: 0;
    border-radius: 0;
  }

  .workbench aside {
    display: none;
  }
}
