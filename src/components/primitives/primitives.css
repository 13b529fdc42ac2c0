/* React Native's defaults. `:where` lets any other style win. */
:where(.box, .text, .touchable) {
  box-sizing: border-box;
  min-width: 0;
  border: 0 solid;
}

:where(.box, .touchable) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-height: 0;
}

/* Not positioned, which would make each text a layer for the browser to sort in every frame. */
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
