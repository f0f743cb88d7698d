export { answerWorldClock } from './clock-answer';
export { answerStock } from './stock-answer';
export { answerTraffic } from './traffic-answer';
export { answerWeather, weatherBriefing } from './weather-answer';
