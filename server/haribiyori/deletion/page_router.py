"""The web page that deletes an account without the app, which Google Play requires."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse

from haribiyori.accounts.authentication import lock_user_by_code, send_code_to_account
from haribiyori.accounts.dependencies import enforce_auth_rate_limit
from haribiyori.deletion.mails import DELETION_CODE
from haribiyori.deletion.page import DeletionPage, read_page
from haribiyori.deletion.schemas import DeletionConfirmation, DeletionRequest
from haribiyori.deletion.service import delete_account
from haribiyori.dependencies import AppResources, Session
from haribiyori.errors import ApiError
from haribiyori.validation import parse_input

CurrentPage = Annotated[DeletionPage, Depends(read_page)]

router = APIRouter(include_in_schema=False)


# A phone's browser may reload the second address while the patient reads the mail.
@router.get("/confirm-deletion")
@router.get("/delete-account")
async def show_deletion_page(page: CurrentPage) -> HTMLResponse:
    return page.render_template("email.html")


@router.post("/delete-account")
async def request_deletion_code(
    request: Request, resources: AppResources, session: Session, page: CurrentPage
) -> HTMLResponse:
    try:
        await enforce_auth_rate_limit(request, resources)
        form = parse_input(DeletionRequest, page.form_values, source="form")
        await send_code_to_account(session, email=form.email, code_type=DELETION_CODE)
    except ApiError as error:
        return page.render_template("email.html", error)
    return page.render_template("code.html")


@router.post("/confirm-deletion")
async def confirm_deletion(
    request: Request, resources: AppResources, session: Session, page: CurrentPage
) -> HTMLResponse:
    try:
        await enforce_auth_rate_limit(request, resources)
        form = parse_input(DeletionConfirmation, page.form_values, source="form")
        user = await lock_user_by_code(
            session,
            email=form.email,
            code_type=DELETION_CODE,
            code=form.deletion_code,
            birth_year=form.birth_year,
        )
    except ApiError as error:
        return page.render_template("code.html", error)
    await delete_account(session, user_id=user.id)
    return page.render_template("done.html")
