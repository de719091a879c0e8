.preview {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #0d0c11;
  color-scheme: dark;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border: 10px solid #302c3d;
  border-radius: 32px;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.panel {
  width: 360px;
  max-height: min(864px, 100vh - 36px);
  overflow-y: auto;
  font-size: 14px;
  line-height: 1.4;
}
.panel h1 {
  margin: 0;
  font-size: 20px;
}
.panel h2 {
  margin: 0;
  color: #b0aabf;
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel p {
  margin: 0;
  color: #b0aabf;
}
.panel section {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 16px;
  border-radius: 12px;
  background: #211e2a;
}
.panel label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.panel code {
  color: #f4f1ea;
  overflow-wrap: anywhere;
  user-select: all;
}
.panel :is(input, select, button) {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #302c3d;
  color: inherit;
  font: inherit;
  accent-color: #edb95e;
}
.panel input[type='number'] {
  width: 72px;
}
.panel button {
  background: #edb95e;
  color: #221703;
  font-weight: 700;
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.5;
}
