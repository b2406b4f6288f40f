from icalendar import Calendar, Event

from haribiyori.bookings.models import Booking


def build_calendar_file(booking: Booking) -> bytes:
    """Write `booking` as iCalendar. Calendars are often shared, so it has no menu and no note."""
    event = Event()
    event.add("uid", str(booking.visit_id))
    event.add("sequence", booking.revision)
    event.add("dtstamp", booking.updated_at)
    event.add("dtstart", booking.start)
    event.add("dtend", booking.end)
    event.add("summary", booking.clinic.name)
    event.add("location", booking.clinic.address)
    event.add("geo", (booking.clinic.lat, booking.clinic.lng))
    event.add("status", "CONFIRMED")

    calendar = Calendar()
    calendar.add("prodid", "-//Haribiyori//Bookings//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
