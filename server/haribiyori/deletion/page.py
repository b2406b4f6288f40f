"""Reads the language and the form of the deletion page, and renders its templates."""

from dataclasses import dataclass
from typing import TypeVar

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import ValidationError

from haribiyori.accounts.models import Locale
from haribiyori.deletion.page_texts import PAGE_TEXTS
from haribiyori.error_handlers import convert_validation_issues
from haribiyori.errors import ApiError, RateLimitedError
from haribiyori.schemas import Schema

Form = TypeVar("Form", bound=Schema)

TEMPLATES = Environment(
    loader=PackageLoader("haribiyori.deletion"), autoescape=True, undefined=StrictUndefined
)
RESPONSE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
}


@dataclass(frozen=True)
class DeletionPage:
    locale: Locale
    form_values: dict[str, str]

    def parse_form(self, schema: type[Form]) -> Form:
        try:
            return schema.model_validate(self.form_values)
        except ValidationError as error:
            raise convert_validation_issues(error.errors()) from error

    def render_template(self, template_name: str, error: ApiError | None = None) -> HTMLResponse:
        field_errors = error.body.field_errors if error else None
        html = TEMPLATES.get_template(template_name).render(
            locale=self.locale,
            text=PAGE_TEXTS[self.locale],
            form_values=self.form_values,
            invalid_fields=list(field_errors or {}),
            is_rate_limited=isinstance(error, RateLimitedError),
        )
        return HTMLResponse(html, error.status_code if error else 200, RESPONSE_HEADERS)


def select_locale(request: Request) -> Locale:
    language = request.query_params.get("lang") or request.headers.get("Accept-Language", "ja")
    return Locale.JA if language.lower().startswith("ja") else Locale.EN


async def read_page(request: Request) -> DeletionPage:
    form = await request.form(max_files=0)
    return DeletionPage(select_locale(request), {name: str(value) for name, value in form.items()})
