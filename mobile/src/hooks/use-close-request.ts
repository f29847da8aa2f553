export { useHardwareBack as useCloseRequest } from './use-hardware-back';
