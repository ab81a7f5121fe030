body {
  margin: 0;
  background: #cfd4d2;
  color: #15191c;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

/* In a phone-sized window the app fills it, and the bench is below. */
#phone {
  display: flex;
  height: 100dvh;
  overflow: clip;
}
/* A phone draws no focus ring around these. */
#phone :is(input, textarea, h1) {
  outline: none;
}
#workbench {
  padding: 16px;
}

@media (min-width: 800px) {
  body {
    display: flex;
    align-items: flex-start;
    justify-content: center;
    gap: 24px;
    padding: 0 16px;
  }
  #phone {
    position: sticky;
    top: 16px;
    flex: none;
    width: 360px;
    height: min(760px, 100dvh - 52px);
    border: 10px solid #08090a;
    border-radius: 30px;
  }
  #workbench {
    flex: 0 1 660px;
    min-width: 0;
  }
}

#workbench {
  h1 {
    margin: 0;
    font-size: 22px;
  }
  p {
    margin: 0 0 10px;
  }
  fieldset,
  details {
    min-width: 0;
    margin: 0 0 10px;
    padding: 10px 12px;
    border: 0;
    border-radius: 4px;
    background: #fafbfa;
  }
  legend {
    float: left;
    width: 100%;
    margin-bottom: 6px;
  }
  legend,
  summary {
    font-weight: 700;
  }
  .choices {
    clear: both;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
    gap: 4px;
  }
  .controls {
    clear: both;
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    padding-bottom: 8px;
  }
  button,
  select,
  input[type='number'] {
    padding: 6px 12px;
    border: 1px solid #6b767e;
    border-radius: 4px;
    background: white;
    color: inherit;
    font: inherit;
  }
  input[type='number'] {
    width: 3em;
  }
  button {
    cursor: pointer;
  }
  button:disabled {
    cursor: default;
    opacity: 0.4;
  }
  button.large {
    padding: 10px 36px;
    font-size: 18px;
    font-weight: 700;
  }
  button.main {
    border-color: #8a4b00;
    background: #ffb930;
  }
  pre {
    max-height: 220px;
    margin: 6px 0 0;
    overflow: auto;
    font-size: 13px;
  }
}
