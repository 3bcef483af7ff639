.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 32px;
  padding: 0 32px;
  background: var(--raised);
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid light-dark(#14212b, #333c46);
  border-radius: 28px;
  background: var(--page);
}

.panel {
  display: grid;
  flex: 0 1 776px;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 16px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 16px 0;
  overflow-y: auto;
  font-size: 13px;
}
.panel > div {
  display: grid;
  align-content: start;
  gap: 16px;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
.panel :is(h2, h3, p) {
  margin: 0;
}
.panel h2 {
  font-size: 16px;
}
.panel h3 {
  margin-top: 8px;
  font-size: 13px;
}
.panel :is(p, label, output) {
  color: var(--soft);
  font-size: 12px;
}
.panel code {
  font:
    11px JetBrainsMono_500Medium,
    monospace;
  user-select: all;
}
.panel label {
  display: grid;
  gap: 2px;
}
.panel :is(input, select) {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  height: 32px;
  padding: 0 8px;
  border: 1px solid var(--line);
  border-radius: 6px;
  background: var(--page);
  color: var(--ink);
  font: inherit;
  font-size: 13px;
}
.panel button {
  flex: none;
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 16px;
  color: var(--accent);
}
.panel button:hover {
  background: var(--raised);
}
.panel summary {
  cursor: pointer;
}
.panel .fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.panel .action {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.panel .row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}
.panel .letter {
  padding-top: 8px;
  white-space: pre-wrap;
}
