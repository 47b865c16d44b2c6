// Command contentctl is the content editor's command line.
package main

import (
	"cmp"
	"os"

	"github.com/spf13/cobra"

	"pincite/server/internal/process"
)

const defaultServerURL = "http://127.0.0.1:8080"

func main() {
	process.ExitOnError(newRootCommand().Execute())
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:           "contentctl",
		Short:         "Check, import and publish Pincite content, and read learners' reports",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	root.SetOut(os.Stdout)
	server := &serverConnection{}
	root.PersistentFlags().StringVar(&server.url, "server", cmp.Or(os.Getenv("PINCITE_API_URL"), defaultServerURL),
		"address of the API (or set PINCITE_API_URL)")
	root.AddCommand(
		newValidateCommand(), newImportCommand(), newLoginCommand(server), newLogoutCommand(server), newPublishCommand(server),
		newListReportsCommand(server), newResolveReportCommand(server), newAnalyzeItemsCommand(server),
	)
	return root
}
