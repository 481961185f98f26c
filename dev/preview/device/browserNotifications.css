.notification {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 1px solid rgb(128 128 128 / 30%);
  border-radius: 16px;
  background: Canvas;
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
  color: CanvasText;
  color-scheme: light dark;
  font:
    14px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-align: left;
  white-space: pre-line;
}

.notification::before {
  content: attr(data-title);
  display: block;
  font-weight: 600;
}

.notification::after {
  content: attr(data-body);
}
