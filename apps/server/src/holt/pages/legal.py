"""Stable addresses for the operator's terms and privacy policy, which the app links to."""

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from holt.dependencies import Context
from holt.pages.responses import build_page_response

router = APIRouter(include_in_schema=False)


def _redirect_to_document(url: str | None, heading: str, context: Context) -> Response:
    if url is not None:
        return RedirectResponse(url)
    description = (
        f"This isn’t published yet. Write to {context.settings.operator_email} for a copy."
    )
    return build_page_response("page.html", heading=heading, description=description)


@router.get("/terms")
async def get_terms(context: Context) -> Response:
    return _redirect_to_document(context.settings.terms_url, "Terms of use", context)


@router.get("/privacy")
async def get_privacy_policy(context: Context) -> Response:
    return _redirect_to_document(context.settings.privacy_url, "Privacy policy", context)
