// Patterns for the names of days and months in normalised text.

export const DAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
