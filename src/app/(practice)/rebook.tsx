export { RebookScreen as default } from '@/components/clashes/RebookScreen';
