import { readDigits, readLastPair, readQuantity } from './numbers';
import { distinct, inSequence, type Phrases } from './phrases';

const onTheDial = (hour: number): Phrases => readQuantity(String(hour % 12 || 12));

function readMinutes(minutes: number): Phrases {
  if (minutes === 15) return ['quarter', 'a quarter'];
  return minutes === 30 ? ['half'] : readQuantity(String(minutes));
}

/** A time of day: "three oh five", "five past three", "seven o'clock", "oh six hundred". */
export function readTime(hourDigits: string, minuteDigits: string): Phrases {
  const [hour, minutes] = [Number(hourDigits), Number(minuteDigits)];
  const hours = distinct([...readQuantity(hourDigits), ...onTheDial(hour)]);
  const military = inSequence(
    hourDigits.startsWith('0') ? readDigits(hourDigits) : hours,
    readLastPair(minuteDigits),
  );
  if (minutes === 0) {
    const named = hour % 12 === 0 ? ['noon', 'midnight'] : [];
    return distinct([...inSequence(hours, ['', "o'clock"]), ...military, ...named]);
  }
  const relative =
    minutes <= 30
      ? inSequence(readMinutes(minutes), ['past', 'after'], onTheDial(hour))
      : inSequence(readMinutes(60 - minutes), ['to'], onTheDial(hour + 1));
  return distinct([...inSequence(hours, readLastPair(minuteDigits)), ...military, ...relative]);
}
