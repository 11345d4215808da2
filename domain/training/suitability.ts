export { clashesOf, planClashes, type Clash, type PlanClash } from './fitting/clashes';
export { equivalentsOf, isOpenTo } from './fitting/equivalents';
export { retarget } from './fitting/retarget';
