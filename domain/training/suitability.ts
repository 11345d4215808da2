export { clashesOf, planClashes, type Clash, type PlanClash } from './fitting/clashes';
export { equivalentsOf } from './fitting/equivalents';
export { retarget } from './fitting/retarget';
