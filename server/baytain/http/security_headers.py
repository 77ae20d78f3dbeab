from flask import Response

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def add_security_headers(response: Response) -> Response:
    """Add each of SECURITY_HEADERS that the view has not set."""
    for name, value in SECURITY_HEADERS.items():
        response.headers.setdefault(name, value)
    return response
