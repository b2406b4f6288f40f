from datetime import date, datetime
from zoneinfo import ZoneInfo

from haribiyori.accounts.models import Locale

JAPANESE_WEEKDAYS = "月火水木金土日"


def format_date(day: date, locale: Locale) -> str:
    if locale is Locale.JA:
        return f"{day.month}月{day.day}日({JAPANESE_WEEKDAYS[day.weekday()]})"
    return f"{day:%a, %b} {day.day}"


def format_date_time(instant: datetime, time_zone: str, locale: Locale) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{format_date(local_time.date(), locale)} {local_time:%H:%M}"
