export const units = {
  seconds: '{{seconds, number}} s',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  kilobytes: '{{size, number(maximumFractionDigits: 0)}} KB',
  megabytes: '{{size, number(maximumFractionDigits: 1)}} MB',
  gigabytes: '{{size, number(maximumFractionDigits: 1)}} GB',
  justNow: 'just now',
};
