import re

import pytest

from haribiyori.accounts.attempts import CODE_MAIL_LIMIT
from haribiyori.accounts.codes import MAX_FAILED_ATTEMPT_COUNT
from haribiyori.deletion.page_texts import PAGE_TEXTS

UNKNOWN_EMAIL = "unknown@example.com"


def list_invalid_fields(response):
    return re.findall(r'id="(\w+)-error"', response.text)


@pytest.fixture
def request_code(client):
    async def post_email(email):
        return await client.post("/delete-account?lang=en", data={"email": email})

    return post_email


@pytest.fixture
async def deletion_code(patient, outbox, request_code):
    await request_code(patient.email)
    return await outbox.read_latest_code(patient.email)


@pytest.fixture
def wrong_code(deletion_code):
    return f"{(int(deletion_code) + 1) % 10**6:06d}"


@pytest.fixture
def confirm_deletion(client, patient, deletion_code):
    async def post_confirmation(**overrides):
        form = {"email": patient.email, "deletionCode": deletion_code, **overrides}
        return await client.post("/confirm-deletion?lang=en", data=form)

    return post_confirmation


def test_both_languages_have_same_texts():
    assert PAGE_TEXTS["ja"].keys() == PAGE_TEXTS["en"].keys()


@pytest.mark.parametrize(
    ("query", "headers", "expected_locale"),
    [
        ({}, {}, "ja"),
        ({}, {"Accept-Language": "ja-JP,en;q=0.8"}, "ja"),
        ({}, {"Accept-Language": "fr"}, "en"),
        ({"lang": "en"}, {"Accept-Language": "ja"}, "en"),
    ],
)
async def test_page_selects_language(client, query, headers, expected_locale):
    response = await client.get("/delete-account", params=query, headers=headers)

    assert f'<html lang="{expected_locale}">' in response.text


async def test_page_has_no_script_or_external_asset(client):
    response = await client.get("/delete-account")

    assert re.findall(r"<script|<link|src=|url\(|https?:", response.text) == []


async def test_code_deletes_verified_account(verified_patient, confirm_deletion):
    await confirm_deletion()

    assert (await verified_patient.get("/me")).status_code == 401


async def test_code_alone_keeps_unverified_account(patient, confirm_deletion):
    await confirm_deletion()

    assert (await patient.get("/me")).status_code == 200


async def test_unverified_account_is_asked_for_birth_year(confirm_deletion):
    assert list_invalid_fields(await confirm_deletion()) == ["birthYear"]


async def test_full_width_input_deletes_unverified_account(patient, confirm_deletion):
    email = f" {patient.email.upper().replace('@', '＠')} "

    await confirm_deletion(email=email, birthYear="１９９０")

    assert (await patient.get("/me")).status_code == 401


async def test_code_ends_after_five_wrong_codes(verified_patient, wrong_code, confirm_deletion):
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        await confirm_deletion(deletionCode=wrong_code)

    assert list_invalid_fields(await confirm_deletion()) == ["deletionCode"]


async def test_code_request_does_not_reveal_account(patient, request_code):
    known = await request_code(patient.email)
    unknown = await request_code(UNKNOWN_EMAIL)

    assert known.status_code == unknown.status_code
    assert known.text.replace(patient.email, UNKNOWN_EMAIL) == unknown.text


async def test_wrong_code_does_not_reveal_account(patient, wrong_code, confirm_deletion):
    known = await confirm_deletion(deletionCode=wrong_code)
    unknown = await confirm_deletion(deletionCode=wrong_code, email=UNKNOWN_EMAIL)

    assert known.status_code == unknown.status_code
    assert known.text.replace(patient.email, UNKNOWN_EMAIL) == unknown.text


@pytest.mark.parametrize("email", ["", "hana", "a\x00@example.com", "a" * 5000])
async def test_invalid_email_is_shown_under_field(request_code, email):
    assert list_invalid_fields(await request_code(email)) == ["email"]


async def test_input_is_escaped(confirm_deletion):
    response = await confirm_deletion(email='"><b>{0}', deletionCode='"><b>')

    assert "&#34;&gt;&lt;b&gt;{0}" in response.text
    assert "<b>" not in response.text


async def test_rate_limit_is_explained_on_page(request_code):
    for _ in range(CODE_MAIL_LIMIT.max_attempt_count):
        await request_code(UNKNOWN_EMAIL)

    response = await request_code(UNKNOWN_EMAIL)

    assert response.status_code == 429
    assert "Too many attempts" in response.text
