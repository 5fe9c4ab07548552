import { useEffect, useState } from 'react';
import { logFailure } from '../../api/logFailure';
import { useAppearance } from '../../context/AppearanceContext';
import { loadMapLibre } from './loadMapLibre';

const FLAT_MAP = {
  zoom: 1,
  maxZoom: 19,
  maxPitch: 0,
  dragRotate: false,
  touchPitch: false,
  attributionControl: { compact: false },
};

/** Starts MapLibre in `container`. `view` is `{ maplibre, map }` once it can be drawn on. */
export function useWebMap(container, label) {
  const { colors } = useAppearance();
  const [view, setView] = useState(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    let wanted = true;
    let map;
    loadMapLibre()
      .then((maplibre) => {
        if (!wanted) return;
        map = new maplibre.Map({
          ...FLAT_MAP,
          container: container.current,
          style: { version: 8, sources: {}, layers: [] },
        });
        map.touchZoomRotate.disableRotation();
        map.keyboard.disableRotation();
        map.on('error', ({ error }) => logFailure('draw part of the map')(error));
        map.once('style.load', () => setView({ maplibre, map }));
      })
      .catch((error) => {
        logFailure('start the map')(error);
        setFailed(true);
      });
    return () => {
      wanted = false;
      map?.remove();
    };
  }, [container]);

  useEffect(() => view?.map.getCanvas().setAttribute('aria-label', label), [view, label]);

  useEffect(() => {
    container.current.style.setProperty('--credit-ground', colors.card);
    container.current.style.setProperty('--credit-ink', colors.supporting);
  }, [container, colors]);

  return { view, failed };
}
