.maplibregl-map .maplibregl-ctrl-scale {
  background: none;
  border-color: currentColor;
  border-width: 1px;
  color: inherit;
}
