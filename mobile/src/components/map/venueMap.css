.venue-map,
.venue-map .canvas {
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background: var(--land);
  font:
    12px/16px system-ui,
    sans-serif;
  -webkit-user-select: none;
  user-select: none;
}

.venue-map .pin {
  z-index: 1;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.venue-map .pin span {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  min-width: 34px;
  height: 34px;
  border: 2px solid var(--card);
  border-radius: 20px;
  background: var(--fill);
  box-shadow: 0 2px 6px var(--shadow);
  pointer-events: none;
}

.venue-map .pin svg {
  width: 19px;
  fill: var(--glyph);
  fill-rule: evenodd;
}
.venue-map [data-kind='bar'] {
  --fill: var(--bar);
}
.venue-map [data-kind='restaurant_bar'] {
  --fill: var(--restaurant_bar);
}
.venue-map [data-kind='shop'] {
  --fill: var(--shop);
}
.venue-map [data-kind='cluster'] {
  --fill: var(--amber);
}

.venue-map [data-kind='cluster'] span {
  min-width: 38px;
  height: 38px;
  padding: 0 4px;
  border: 3px solid var(--fill);
  background: var(--card);
  color: var(--text);
  font:
    700 14px system-ui,
    sans-serif;
}

.venue-map [data-closed='true'] {
  --fill: var(--closed);
}
.venue-map [data-closed='true'] span {
  transform: scale(0.86);
  box-shadow: none;
}
.venue-map [data-selected='true'] {
  z-index: 2;
}
.venue-map [data-selected='true'] span {
  transform: scale(1.25);
  box-shadow: 0 0 0 2px var(--text);
}

/* The halo is wider than a pin, so it still shows when one covers the dot. */
.venue-map .you::before {
  content: '';
  position: absolute;
  top: -25px;
  left: -25px;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: var(--you);
  opacity: 0.2;
}

.venue-map .you {
  width: 14px;
  height: 14px;
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--you);
  box-shadow: 0 0 0 1px var(--you);
  pointer-events: none;
}

.venue-map .maplibregl-ctrl-bottom-left {
  bottom: calc(var(--bottom) - 50px);
  left: 6px;
}
.venue-map .maplibregl-ctrl-scale {
  border-color: var(--soft);
  border-width: 0 1px 1px;
  background: var(--land);
  color: var(--text);
  font-size: 12px;
  white-space: nowrap;
}

.venue-map .credit {
  position: absolute;
  z-index: 3;
  top: calc(var(--top) - 3px);
  right: 24px;
  max-width: calc(100% - 56px);
  padding: 0 3px;
  border-radius: 4px;
  background: var(--land);
  color: var(--soft);
  pointer-events: none;
}
