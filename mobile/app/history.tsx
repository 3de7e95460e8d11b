export { AlertHistory as default } from '../ui/alerts/AlertHistory.tsx';
