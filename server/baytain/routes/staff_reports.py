from baytain.http.authentication import get_current_user
from baytain.http.staff import create_staff_blueprint
from baytain.operations import report_queue, report_resolution
from baytain.schemas.common import EmptyResponse, IdPath, PageQuery
from baytain.schemas.staff_reports import RemovePhotosRequest, ReportDetails, ReportQueuePage

blueprint = create_staff_blueprint("staff_reports")


@blueprint.get("/staff/reports", responses={200: ReportQueuePage})
def list_open_reports(query: PageQuery) -> ReportQueuePage:
    return report_queue.list_open_reports(query)


@blueprint.get("/staff/reports/<id>", responses={200: ReportDetails})
def open_report(path: IdPath) -> ReportDetails:
    return report_queue.open_report(get_current_user(), path.id)


@blueprint.post("/staff/reports/<id>/dismiss", responses={200: EmptyResponse})
def dismiss_report(path: IdPath) -> EmptyResponse:
    report_resolution.dismiss_report(get_current_user(), path.id)
    return EmptyResponse()


@blueprint.post("/staff/reports/<id>/remove-photos", responses={200: EmptyResponse})
def remove_reported_photos(path: IdPath, body: RemovePhotosRequest) -> EmptyResponse:
    report_resolution.remove_reported_photos(get_current_user(), path.id, body.photo_ids)
    return EmptyResponse()


@blueprint.post("/staff/reports/<id>/block", responses={200: EmptyResponse})
def block_reported_account(path: IdPath) -> EmptyResponse:
    report_resolution.block_reported_account(get_current_user(), path.id)
    return EmptyResponse()
