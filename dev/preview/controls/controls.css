/* Slate, blue and the system's type, so that nobody takes these for a part of the app. */
.controls,
.away {
  position: fixed;
  inset: 0;
  z-index: 10000;
  background: #1b1f2a;
  color: #eef1f8;
  color-scheme: dark;
  accent-color: #8fb4ff;
  font:
    14px/20px system-ui,
    sans-serif;
}

.away {
  display: grid;
  place-content: center;
  gap: 16px;
  background: #272d3d;
}

.controls {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
}

.controls.beside {
  inset: -10px auto -10px calc(100% + 24px);
  width: 370px;
  padding: 0 10px;
}

.controls header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.controls h1 {
  flex: 1;
  font-size: 16px;
  font-weight: 600;
}

.controls section {
  display: grid;
  gap: 6px;
  padding-top: 10px;
  border-top: 1px solid #363e53;
}

.controls h2 {
  color: #aab3c9;
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.controls small {
  display: block;
  color: #aab3c9;
  font-size: 12px;
  line-height: 17px;
}

.controls a {
  color: #8fb4ff;
  text-decoration: underline;
}

.controls [role='alert'] {
  color: #ffb4a8;
}

:is(.controls, .away) button,
.controls select,
.controls input[type='text'] {
  min-width: 0;
  min-height: 34px;
  padding: 6px 10px;
  border: 1px solid #566180;
  border-radius: 6px;
  background: #11141c;
}

.controls select {
  width: 100%;
}

:is(.controls, .away) button {
  background: #323a50;
}

:is(.controls, .away) button:hover {
  background: #414b68;
}

.controls .switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 24px;
  cursor: pointer;
}

.controls .switch input {
  flex: none;
  width: 18px;
  height: 18px;
}

.controls .entry {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px;
}

.controls .choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.controls .item {
  padding: 6px 10px;
  border-radius: 6px;
  background: #272d3d;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.controls .log {
  display: grid;
  gap: 6px;
  max-height: 240px;
  overflow-y: auto;
}

.controls .column {
  display: grid;
  align-content: start;
  gap: 12px;
}

@media (min-width: 1200px) {
  .controls.beside {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-content: start;
    column-gap: 28px;
    width: 700px;
  }

  .controls header {
    grid-column: 1 / -1;
  }
}
