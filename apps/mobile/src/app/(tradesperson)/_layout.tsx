export { TradespersonTabLayout as default } from '../../navigation/tab-layouts.tsx';
