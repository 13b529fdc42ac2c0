/* React Native's defaults. `:where` lets any other style win. */
:where(.box, .text, .touchable) {
  position: relative;
  box-sizing: border-box;
  min-width: 0;
  border: 0 solid;
}

:where(.box, .touchable) {
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-height: 0;
}

:where(.text) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.touchable) {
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
