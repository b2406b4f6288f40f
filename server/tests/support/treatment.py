"""Requests for links, treatment records and progress reports."""

from tests.support.clients import read_items, read_json

TREATMENT_DATE = "2026-12-01T10:00:00+09:00"


async def put_link(clinic, email, external_id="chart-1", **overrides):
    link = {"email": email, "birthYear": 1990, "progressEnabled": True, **overrides}
    return read_json(await clinic.put(f"/links/{external_id}", json=link))


async def list_linked_clinic_ids(patient):
    return [link["clinicId"] for link in read_items(await patient.get("/links"))]


async def put_record(clinic, patient, external_id="record-1", **overrides):
    record = {
        "userId": patient.id,
        "staffExternalId": "staff-1",
        "date": TREATMENT_DATE,
        "methods": ["Acupuncture"],
        "points": ["GB21"],
        "notes": "Keep the shoulder warm.",
        "painBefore": 7,
        "painAfter": 3,
        "sharedAt": TREATMENT_DATE,
        **overrides,
    }
    return await clinic.put(f"/records/{external_id}", json=record)


async def upload_record_photo(clinic, label="before"):
    return {"mediaId": read_json(await clinic.upload_image())["id"], "label": label}


async def send_report(patient, clinic, **overrides):
    report = {"clinicId": clinic.id, "pain": 4, "symptoms": ["stiffness"], **overrides}
    return await patient.post("/progress-reports", json=report)
