// Every view that imports Reanimated or Gesture Handler in a browser.
export { ZoomView } from '../photos/zoom-view';
export { AnimatedCheckmark } from '../ui/animated-checkmark';
export { OverlayLayer } from '../ui/overlay-layer';
export { SheetPanel } from '../ui/sheet-panel';
export { StrokeDetector } from './stroke-detector';
