export { generatePackingList } from './generatePackingList';
