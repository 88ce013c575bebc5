@tailwind base;
@tailwind components;
@tailwind utilities;

#root {
  max-width: 430px;
  margin: 0 auto;
}

/* With room for the controls beside it, the body is the phone. Controls.tsx has the same width. */
@media (min-width: 860px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    padding-right: 384px;
    overflow: hidden;
    background: #1b1f2a;
  }

  html body {
    box-sizing: content-box;
    width: 430px;
    height: min(100% - 48px, 860px);
    overflow: visible;
    border: 10px solid #05070c;
    border-radius: 12px;
    background: #f8f8f4;
    /* A transform keeps what is fixed, such as the app's sheets, within the phone. */
    transform: translateZ(0);
  }

  #root {
    overflow: hidden;
  }
}

@media (min-width: 1200px) {
  html {
    padding-right: 714px;
  }
}
