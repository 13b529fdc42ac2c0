/* React Native's defaults. `:where` lets any other style win. */
:where(.text, .touchable) {
  position: relative;
  box-sizing: border-box;
  min-width: 0;
  border: 0 solid;
}

:where(.text) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.touchable) {
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  padding: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

.touchable:active,
.touchable:disabled {
  opacity: 0.6;
}

.unselectable {
  user-select: none;
}
