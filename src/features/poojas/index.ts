export { ResumePoojaBanner } from './resume-pooja-banner';
