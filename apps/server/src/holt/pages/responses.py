from fastapi.responses import HTMLResponse

from holt.templating import render_template

# These pages have a token in their URL, which must reach no cache, referrer or frame.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}


def build_page_response(
    template_name: str, *, heading: str, description: str, status_code: int = 200, **values: object
) -> HTMLResponse:
    content = render_template(template_name, heading=heading, description=description, **values)
    return HTMLResponse(content, status_code, PAGE_HEADERS)
