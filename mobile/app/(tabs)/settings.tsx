export { SettingsList as default } from '../../ui/settings/SettingsList.tsx';
