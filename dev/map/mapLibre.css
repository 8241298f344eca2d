.maplibregl-map .maplibregl-ctrl-scale {
  background: none;
  border-color: currentColor;
  border-width: 1px;
  color: inherit;
  padding: 0;
  text-align: center;
}

/* An annotation's view decides which of its parts receive events. */
.maplibregl-marker {
  pointer-events: none;
}
