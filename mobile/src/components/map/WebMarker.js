import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

/** Keeps React children centred on a position of a MapLibre map, then moves them by `shift`. */
export default function WebMarker({
  view,
  lat,
  lng,
  shift = { x: 0, y: 0 },
  zIndex = 0,
  children,
}) {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // The children take taps and carry the label; MapLibre would otherwise add a role of its own.
    element.style.pointerEvents = 'none';
    element.setAttribute('role', 'presentation');
    return new view.maplibre.Marker({ element }).setLngLat([lng, lat]);
  });

  useEffect(() => {
    marker.addTo(view.map);
    return () => marker.remove();
  }, [marker, view]);

  useEffect(() => {
    marker.setLngLat([lng, lat]).getElement().style.setProperty('z-index', zIndex);
  }, [marker, lat, lng, zIndex]);

  return createPortal(
    <div style={{ transform: `translate(${shift.x}px, ${shift.y}px)` }}>{children}</div>,
    marker.getElement(),
  );
}
