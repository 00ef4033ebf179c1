export { default } from '../../components/activity/ActivityScreen';
