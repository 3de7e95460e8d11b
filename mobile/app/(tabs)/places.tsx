export { PlaceList as default } from '../../ui/places/PlaceList.tsx';
