/** General guidance in our own words. An entry applies when all its patterns match, and names its source aloud. */
const FACTS: [RegExp[], string][] = [
  [
    [/\b(eye ?strain|20.20.20|twenty twenty twenty|(rest|tired|protect) (my )?eyes)\b/],
    'Every 20 minutes, look at something 20 feet, or 6 metres, away for 20 seconds. That is the advice of the American Optometric Association.',
  ],
  [
    [
      /\b(monitor|screen)\b/,
      /\b(should|ideal|best|right|correct|proper)\b/,
      /\b(high|height|far|distance|position|close)\b/,
    ],
    'Keep the top of the screen at or just below eye level, about an arm’s length away, says the US safety agency OSHA.',
  ],
  [
    [/\b(desk|keyboard)\b/, /\b(should|ideal|best|right|correct|proper)\b/, /\b(high|height|tall)\b/],
    'Set it at about elbow height, with your shoulders relaxed and your wrists straight, says the US safety agency OSHA.',
  ],
  [
    [/\b(how should i sit|(good|best|right|correct|proper) (sitting )?posture|chair height|high should my chair)\b/],
    'Sit with your feet flat, your lower back supported and your elbows close to your body, says the US safety agency OSHA.',
  ],
  [
    [
      /\b(how often|how long should)\b.*\b(breaks?|stand|sit|get up|stretch)\b|\bsitting\b.*\b(bad|harmful|unhealthy)\b/,
    ],
    'Short, frequent breaks are best: 5 to 10 minutes every hour, with a change of posture, says the UK Health and Safety Executive.',
  ],
  [
    [/\b(water|fluids?)\b/, /\b(how much|how many)\b/, /\b(should|need|recommended)\b/],
    'The NHS suggests 6 to 8 glasses of fluid a day, and more when it is hot or you are active.',
  ],
  [
    [/\b(exercise|activity)\b/, /\b(should|need|recommended)\b/, /\bhow\b|recommended/],
    'The World Health Organization advises adults to get 150 to 300 minutes of moderate activity a week.',
  ],
  [
    [/\b(heart rate|pulse)\b/, /\b(normal|healthy|good|should|typical)\b/],
    'For most adults a resting heart rate is 60 to 100 beats a minute, says the American Heart Association. Ask a doctor if yours worries you.',
  ],
  [
    [/\b(normal|healthy) (human |body )+temperature\b|\b(is|as) a fever$/],
    'Body temperature is usually around 37 Celsius, or 98.6 Fahrenheit. The NHS counts 38 Celsius, or 100.4 Fahrenheit, as a high temperature.',
  ],
  [
    [/\bsleep\b/, /\bhow (much|many|long)\b/, /\b(should|need|recommended)\b/],
    'Adults need at least 7 hours of sleep a night, says the US Centers for Disease Control and Prevention.',
  ],
  [
    [/\b(caffeine|coffee)\b/, /\b(safe|too much|too many|limit)\b/],
    'Up to 400 milligrams of caffeine a day, about two to three large coffees, is fine for most adults, says the US Food and Drug Administration.',
  ],
  [
    [/\b(bmi|body mass index)\b/, /\b(normal|healthy|good|should)\b/],
    'The World Health Organization counts a body mass index from 18.5 to 24.9 as the normal range for adults.',
  ],
];

export function deskHealthFact(question: string): string | undefined {
  return FACTS.find(([patterns]) => patterns.every((pattern) => pattern.test(question)))?.[1];
}
