from haribiyori.errors import ApiError


class SlotTakenError(ApiError):
    status_code = 409
    code = "slot_taken"


class SlotOverlapError(ApiError):
    status_code = 409
    code = "slot_overlap"
