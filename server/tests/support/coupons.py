from tests.support.clients import build_tokyo_time, read_items, read_json


def build_coupon(**overrides):
    return {
        "title": "Winter offer",
        "discountYen": 500,
        "validUntil": build_tokyo_time("00:00", day_offset=30).isoformat(),
        **overrides,
    }


async def put_coupon(clinic, external_id="coupon-1", **overrides):
    return read_json(await clinic.put(f"/coupons/{external_id}", json=build_coupon(**overrides)))


async def list_coupon_ids(client, url="/coupons", **parameters):
    return [coupon["id"] for coupon in read_items(await client.get(url, params=parameters))]
