.workbench {
  --quiet: light-dark(#5f6c80, #a8b5c5);
  --border: light-dark(#e2e8f0, #4a5568);
  color-scheme: light dark;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100%;
  background: light-dark(#e9edf3, #12161f);
  color: light-dark(#1a202c, #f7fafc);
  font:
    14px/20px Inter-Regular,
    sans-serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 56px);
    border: 10px solid #0b0e14;
    border-radius: 32px;
  }
  aside {
    display: grid;
    align-content: start;
    gap: 12px;
    width: 520px;
    height: min(864px, 100vh - 36px);
    overflow-y: auto;
  }
  section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border-radius: 12px;
    background: light-dark(#fff, #2d3748);
  }
  h2 {
    margin: 0;
    font: 16px Inter-SemiBold;
  }
  p,
  small {
    display: block;
    margin: 0;
    color: var(--quiet);
    font: 12px/16px Inter-Regular;
  }
  pre {
    white-space: pre-wrap;
    font: inherit;
  }
  button,
  select,
  input {
    padding: 6px 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: light-dark(#f5f7fa, #1a202c);
    font: 13px/20px Inter-Medium;
    text-align: left;
  }
  button,
  summary {
    cursor: pointer;
  }
  button:hover {
    border-color: light-dark(#296eae, #7db9ea);
  }
  .roles {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
    gap: 8px;
  }
  .line {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }
}
