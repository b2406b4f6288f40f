COMMON_ANSWERS = {
    "complaint": "My right shoulder hurts when I throw.",
    "onset": "within_month",
    "pregnancy": "no",
    "pacemaker": "no",
    "bloodThinners": "not_sure",
    "metalAllergy": "yes",
    "fainting": "no",
}
PURPOSE_ANSWERS = {
    "illness": {"medicalCare": "never"},
    "upkeep_beauty": {"beautyConcerns": ["sagging", "puffiness"]},
    "sports": {"sport": "Baseball", "position": "Pitcher"},
}


def build_questionnaire(purpose="sports", **answer_overrides):
    return {
        "purpose": purpose,
        "answers": {**COMMON_ANSWERS, **PURPOSE_ANSWERS[purpose], **answer_overrides},
        "pain": 6,
        "bodyAreas": ["neck_back", "shoulder_right"],
    }


def build_questionnaire_url(booking):
    return f"/bookings/{booking['id']}/questionnaire"


async def send_questionnaire(patient, booking, body=None):
    return await patient.put(build_questionnaire_url(booking), json=body or build_questionnaire())
