export { ErrorBoundary } from './ErrorBoundary';
export { NewerStore } from './NewerStore';
