export { AboutData as default } from '../ui/settings/AboutData.tsx';
