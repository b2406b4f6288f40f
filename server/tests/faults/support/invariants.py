"""What must hold between slots, bookings, coupons and events after every commit."""

VIOLATION_QUERIES = {
    "slot state differs from its booking's status": """
        SELECT slot.id FROM slot
        LEFT JOIN booking_slot ON booking_slot.slot_id = slot.id
        LEFT JOIN booking ON booking.id = booking_id
        WHERE slot.clinic_id = $1 AND (slot.state, coalesce(booking.status, 'none')) NOT IN (
            ('open', 'none'), ('withdrawn', 'none'), ('held', 'requested'), ('booked', 'confirmed')
        )
    """,
    "active booking is not covered by slots of its practitioner": """
        SELECT id FROM active_booking WHERE NOT coalesce(period <@ (
            SELECT range_agg(tstzrange(slot.start, slot."end"))
            FROM booking_slot JOIN slot ON slot.id = booking_slot.slot_id
            WHERE booking_id = active_booking.id AND slot.staff_id = active_booking.staff_id
        ), false)
    """,
    "open slot overlaps a booking of its practitioner": """
        SELECT slot.id FROM slot JOIN active_booking USING (staff_id)
        WHERE state = 'open' AND tstzrange(slot.start, slot."end") && period
    """,
    "bookings of one patient or practitioner overlap": """
        SELECT first.id FROM active_booking first JOIN active_booking second
            ON first.user_id = second.user_id OR first.staff_id = second.staff_id
        WHERE first.id < second.id AND first.period && second.period
    """,
    "visit has no current booking, or several": """
        SELECT visit_id FROM clinic_booking GROUP BY visit_id
        HAVING count(*) FILTER (WHERE cancel_reason IS DISTINCT FROM 'changed') <> 1
    """,
    "patient uses a coupon twice": """
        SELECT coupon_id FROM active_booking WHERE coupon_id IS NOT NULL
        GROUP BY coupon_id, user_id HAVING count(*) > 1
    """,
    "discount differs from the coupon": """
        SELECT booking.id FROM clinic_booking booking LEFT JOIN coupon ON coupon.id = coupon_id
        WHERE booking.discount_yen <>
            coalesce(coupon.discount_yen, price_yen * coupon.discount_pct / 100, 0)
    """,
    "booking has no created event, or several": """
        SELECT id FROM clinic_booking WHERE id NOT IN (
            SELECT resource_id FROM clinic_event WHERE clinic_id = $1 AND type = 'booking.created'
            GROUP BY resource_id HAVING count(*) = 1
        )
    """,
}
COMMON_TABLES = """
    WITH clinic_booking AS (
        SELECT *, tstzrange(start, "end") AS period FROM booking WHERE clinic_id = $1
    ), active_booking AS (SELECT * FROM clinic_booking WHERE status IN ('requested', 'confirmed'))
"""
# One statement reads one snapshot, so it may run during writes.
SELECT_VIOLATIONS = COMMON_TABLES + " UNION ALL ".join(
    f"SELECT $${description}: $$ || id FROM ({query}) AS violation (id)"
    for description, query in VIOLATION_QUERIES.items()
)


async def list_violations(connection, clinic):
    return [row[0] for row in await connection.fetch(SELECT_VIOLATIONS, clinic.id)]
