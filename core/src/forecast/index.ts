export * from './forecastHour';
