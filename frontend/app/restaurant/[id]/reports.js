export { default } from '../../../components/reports/PublicReports';
