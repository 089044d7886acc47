import { addMonths } from "date-fns/addMonths";
import { endOfDay } from "date-fns/endOfDay";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

// A calendar date is a "YYYY-MM-DD" string. These functions convert it in the device's
// time zone, so the date never shifts.

export const parseCalendarDate = calendarDate => parseISO(calendarDate);

export const toCalendarDate = date => lightFormat(date, "yyyy-MM-dd");

export const getToday = () => toCalendarDate(new Date());

export const getYear = calendarDate => Number(calendarDate.slice(0, 4));

export const addCalendarMonths = (calendarDate, monthCount) =>
	toCalendarDate(addMonths(parseCalendarDate(calendarDate), monthCount));

export const getEndOfDayTimestamp = calendarDate =>
	endOfDay(parseCalendarDate(calendarDate)).toISOString();
