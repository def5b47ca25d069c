export { ErrorBoundary } from './ErrorBoundary';
export { NewerStore } from './NewerStore';
export { Stalled } from './Stalled';
