"""Reads the language and the form of the deletion page, and renders its templates."""

from dataclasses import dataclass

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from haribiyori.accounts.models import Locale
from haribiyori.deletion.page_texts import PAGE_TEXTS
from haribiyori.errors import ApiError, RateLimitedError

TEMPLATES = Environment(
    loader=PackageLoader("haribiyori.deletion"), autoescape=True, undefined=StrictUndefined
)
RESPONSE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
}


@dataclass(frozen=True)
class DeletionPage:
    locale: Locale
    form_values: dict[str, str]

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
