from flask import Response, g, send_file

from baytain.http.authentication import (
    allow_anonymous,
    get_current_session,
    get_user_rate_limit_key,
)
from baytain.http.blueprint import create_blueprint
from baytain.operations import data_export
from baytain.rate_limits import limiter
from baytain.schemas.common import TokenPath
from baytain.schemas.data_export import ExportLink
from baytain.signed_urls import verify_url_token

MAX_EXPORT_LINKS_PER_HOUR = 5
# A phone's browser can fetch a link once and its download manager again.
MAX_EXPORT_DOWNLOADS_PER_HOUR = 15

ARCHIVE_RESPONSE = {
    "content": {"application/zip": {"schema": {"type": "string", "format": "binary"}}}
}

blueprint = create_blueprint("data_export")


@blueprint.post("/me/exports", responses={200: ExportLink})
@limiter.limit(f"{MAX_EXPORT_LINKS_PER_HOUR} per hour", key_func=get_user_rate_limit_key)
def create_export_link() -> ExportLink:
    return ExportLink(url=data_export.create_export_url(get_current_session()))


@blueprint.get("/files/exports/<token>", responses={200: ARCHIVE_RESPONSE})
@allow_anonymous
def download_export(path: TokenPath) -> Response:
    user = data_export.get_export_owner(verify_url_token("exports", path.token))
    # The limiter shares one key_func between concurrent requests, so it must not be a closure.
    g.export_owner_id = str(user.id)
    limit = f"{MAX_EXPORT_DOWNLOADS_PER_HOUR} per hour"
    with limiter.limit(limit, key_func=lambda: g.export_owner_id):
        archive = data_export.build_export_archive(user)
    response = send_file(
        archive, as_attachment=True, download_name="baytain-data.zip", conditional=False
    )
    response.headers["Cache-Control"] = "private, no-store"
    return response
