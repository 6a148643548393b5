.map-view {
  --map-attribution-background: rgb(233 236 244 / 85%);
  --map-attribution-color: #141938;
  position: absolute;
  inset: 0;
}

.map-view[data-color-scheme='dark'] {
  --map-attribution-background: rgb(17 23 38 / 85%);
  --map-attribution-color: #b0bec5;
}

.map-view .maplibregl-map {
  height: 100%;
  font:
    11px/18px Montserrat-Medium,
    sans-serif;
}

.map-view .maplibregl-ctrl-bottom-right {
  bottom: var(--map-inset-bottom-right);
}

.map-view:has(.map-view-logo) .maplibregl-ctrl-bottom-right {
  left: 96px;
}

.map-view .maplibregl-ctrl.maplibregl-ctrl-attrib {
  border-radius: 6px 0 0 6px;
  background: var(--map-attribution-background);
  color: var(--map-attribution-color);
  text-align: right;
}

.map-view .maplibregl-ctrl-attrib a {
  color: inherit;
  white-space: nowrap;
}

.map-view-logo {
  position: absolute;
  bottom: calc(var(--map-inset-bottom) + 6px);
  left: 8px;
  display: flex;
  gap: 4px;
  color: var(--map-attribution-color);
  font:
    14px/20px Montserrat-Bold,
    sans-serif;
  text-decoration: none;
}

.map-view-logo::before {
  width: 20px;
  background: currentcolor;
  content: '';
  mask: url('simple-icons/icons/mapbox.svg');
}

/* Marks the point that Enter presses. */
.maplibregl-map:has(.maplibregl-canvas:focus-visible)::after {
  border: 2px solid #fff;
  border-radius: 50%;
  box-shadow: 0 0 0 2px #000;
  content: '';
  inset: calc(50% - 8px);
  pointer-events: none;
  position: absolute;
}
